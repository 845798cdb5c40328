html,
body {
  height: 100%;
}
.paper {
  --width: 1080px;
  --bar-height: 60px;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 100%;
}
.paper.single {
  --width: 820px;
}
.paper > header,
.paper > footer {
  background: var(--card);
}
.paper > header {
  border-bottom: 1px solid var(--outline);
}
.paper > footer {
  border-top: 1px solid var(--outline);
}
.paper > main {
  overflow-y: auto;
}
.bar,
.panes,
.paper > footer .pair {
  max-width: var(--width);
  margin: 0 auto;
  padding: 8px 16px;
}
.single .side {
  display: none;
}
.single > footer .secondary {
  display: none;
}

.bar {
  display: flex;
  align-items: center;
  gap: 12px;
  height: var(--bar-height);
}
.back {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--control);
  border-radius: 50%;
  color: inherit;
}
.back::before {
  content: '';
  width: 10px;
  height: 10px;
  margin-left: 4px;
  border: solid;
  border-width: 0 0 2px 2px;
  rotate: 45deg;
}
.paper-title {
  flex: 1;
  min-width: 0;
  line-height: 1.25;
}
.paper-title h1 {
  overflow: hidden;
  margin: 0;
  font-size: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.saved {
  color: var(--muted);
  font-size: 13px;
}
.timer {
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.time-notice {
  font-weight: 700;
}
.time-notice.news {
  background: var(--success-tint);
  color: var(--success);
}
.timer.soon,
.time-notice.soon {
  background: var(--warning-tint);
  color: var(--warning);
}
.timer.over,
.timer.last,
.time-notice.last {
  background: var(--danger-tint);
  color: var(--danger);
}

.strip {
  display: grid;
  grid-template-rows: minmax(0, 1fr);
  height: 48px;
  border-top: 1px solid var(--outline);
  background: var(--card);
  color: var(--muted);
  font-size: 14px;
  line-height: 1.2;
  text-align: center;
}
.strip > * {
  display: grid;
  grid-area: 1 / 1;
  grid-template-rows: minmax(0, 1fr);
  min-width: 0;
}
.strip p {
  display: grid;
  align-items: center;
  margin: 0;
  padding: 0 12px;
  overflow-wrap: anywhere;
}
.reminder {
  overflow: hidden;
  background: var(--info-tint);
  color: var(--info);
}
.warning {
  margin: 0;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 14px;
  font-weight: 600;
  text-align: center;
}
.warning:not(:empty) {
  padding: 8px 16px;
}

.panes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
  padding-block: 16px;
}
.panes .card {
  padding: 16px 20px 20px;
}
.side h2 {
  margin-bottom: 12px;
  font-size: 16px;
}
.side > button {
  width: 100%;
}

.cells {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(44px, 1fr));
  gap: 8px;
}
.cell {
  position: relative;
  min-height: 44px;
  padding: 0;
  border: 1px solid var(--control);
  border-radius: 8px;
  background: var(--card);
  color: var(--ink);
  font-size: 14px;
  font-weight: 600;
}
.cell.answered {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-fill);
}
.cell.current {
  border: 3px solid var(--ink);
  background: var(--warning-fill);
  color: var(--on-warning-fill);
}
.cell.flagged::after {
  content: '';
  position: absolute;
  top: -4px;
  right: -4px;
  width: 14px;
  height: 14px;
  border: 2px solid var(--card);
  border-radius: 50%;
  background: var(--danger-fill);
}
.legend {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 16px 0;
  color: var(--secondary);
  font-size: 13px;
}
.legend span {
  display: flex;
  align-items: center;
  gap: 8px;
}
.legend .cell {
  flex: none;
  width: 16px;
  min-height: 16px;
  border-radius: 4px;
}
.legend .cell.flagged::after {
  top: -6px;
  right: -6px;
  width: 8px;
  height: 8px;
}
.legend .cell.current {
  border-width: 2px;
}

@media (max-width: 559px) {
  .strip {
    height: 60px;
  }
}
@media (min-width: 860px) {
  .paper:not(.single, .reading) .panes {
    grid-template-columns: minmax(0, 1fr) 300px;
  }
  .paper > footer .pair {
    justify-content: flex-end;
  }
  .paper > footer .pair > * {
    flex: 0 1 144px;
  }
  .strip {
    font-size: 16px;
  }
}

/* On a phone on its side, or under an open keyboard, only the reminder's row is pinned, to leave room for the question. */
@media (max-height: 480px) {
  html {
    scroll-padding-top: 64px;
  }
  .paper {
    display: block;
    height: auto;
  }
  .paper > header {
    position: sticky;
    top: calc(-1 * var(--bar-height));
    z-index: 1;
  }
}
