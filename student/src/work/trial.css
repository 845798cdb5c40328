.work .ending,
.work .trial {
  margin-bottom: 24px;
}
.work .ending {
  padding: 16px 20px;
  background: var(--info-tint);
  box-shadow: none;
}
.ending > h2 {
  margin: 0;
  color: var(--info);
}
.ending > p {
  margin: 0;
}
.trial {
  overflow: hidden;
  padding: 0;
}
.trial-top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  padding: 20px;
  background: var(--feature);
  color: var(--on-fill);
}
.trial-top > div {
  flex: 1 1 300px;
  min-width: 0;
}
.trial-top h2 {
  font-size: 20px;
  font-weight: 800;
  line-height: 1.25;
}
.trial-top p {
  margin: 0;
}
.trial-top .headline + p,
.countdown span {
  color: var(--on-fill-soft);
}
.trial-top .headline {
  font-weight: 700;
}
.trial-top .extra:not(:empty) {
  margin-top: 8px;
  font-weight: 700;
}
.countdown span {
  display: block;
  font-size: 14px;
}
.countdown b {
  font-size: 40px;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
}
.trial ol {
  margin: 0;
  padding: 0;
}
.work .trial li {
  gap: 12px;
  padding: 12px 20px;
}
.trial li + li {
  border-top: 1px solid var(--outline);
}
.work .trial li > div {
  flex-basis: 150px;
}
.position {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 700;
}
.badge.done,
.done > .position {
  background: var(--success-tint);
  color: var(--success);
}
.badge.quiet {
  background: var(--neutral-tint);
  color: var(--neutral);
}

/* Here a badge falls under its paper's title. */
@media (max-width: 359px) {
  .trial li > .badge {
    margin-left: 44px;
  }
}
