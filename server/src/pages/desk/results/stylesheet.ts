/** The grid scrolls within its card, both ways, so that its names and headings stay in sight. A shade shows that there is more. */
export const RESULTS_CSS = `
.grid { max-height: max(420px, 100vh - 260px); margin-bottom: 12px; overflow: auto; scroll-padding: 96px 0 0 140px; }
.grid { background: linear-gradient(var(--card) 0 0) right / 16px 100% no-repeat local, linear-gradient(to left, var(--outline), transparent) right / 16px 100% no-repeat; }
.grid table { border-collapse: separate; border-spacing: 0; min-width: 100%; font-size: 15px; font-variant-numeric: tabular-nums; }
.grid :is(th, td) { height: 52px; padding: 0 16px 0 0; border-bottom: 1px solid var(--outline); text-align: left; }
.grid td { color: var(--secondary); white-space: nowrap; }
.grid th { position: sticky; z-index: 1; background: var(--card); line-height: 1.3; overflow-wrap: break-word; }
.grid thead th { top: 0; padding-bottom: 8px; color: var(--muted); font-size: 13px; font-weight: 600; vertical-align: bottom; }
.grid thead th:nth-child(n + 4) { min-width: 136px; }
.grid th:first-child { left: 0; width: 124px; min-width: 104px; max-width: 124px; border-right: 1px solid var(--outline); padding-right: 8px; }
.grid tr > :nth-child(2) { padding-left: 12px; }
.grid thead th:first-child { z-index: 2; }
.grid small { display: block; color: var(--muted); font-size: 12px; font-weight: 400; }
.grid a { display: inline-block; min-width: 44px; max-width: 100%; padding: 13px 0; font-weight: 600; }
.grid th a { margin: -10px 0 -13px; padding: 14px 0; position: relative; }
.picks { display: flex; flex-wrap: wrap; align-items: baseline; gap: 2px 14px; white-space: nowrap; }
.jumps { display: flex; flex-wrap: wrap; align-items: center; margin: 0; }
.jumps a { min-width: 44px; padding: 10px 0; font-weight: 600; text-align: center; }
`;
