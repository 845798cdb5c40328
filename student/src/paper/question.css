.question-top {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.question-top h2 {
  margin: 0;
  color: var(--muted);
  font-size: 14px;
}
.flag {
  gap: 8px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  background: var(--neutral-tint);
  color: var(--neutral);
  font-size: 14px;
}
.flag::before {
  content: '';
  width: 13px;
  height: 15px;
  background: currentColor;
  clip-path: polygon(0 0, 100% 0, 72% 30%, 100% 60%, 16% 60%, 16% 100%, 0 100%);
}
.flag[aria-pressed='true'] {
  background: var(--danger-fill);
  color: var(--on-fill);
}
.waiting {
  color: var(--muted);
}

.stem {
  overflow-x: auto;
  margin-bottom: 8px;
  font-size: 18px;
  line-height: 28px;
}
.stem > * {
  margin-block: 12px;
}
.stem blockquote {
  font-size: 17px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 16px;
  margin: 0 0 12px;
  padding: 16px 20px;
  border: 1px solid var(--control);
  border-radius: 16px;
  font-size: 16px;
  cursor: pointer;
}
.choice b {
  color: var(--muted);
}
.choice span {
  flex: 1;
  min-width: 0;
}
.choice math {
  math-style: normal;
  font-size: 1.15em;
}
.choice input {
  display: grid;
  flex: none;
  place-items: center;
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  padding: 0;
  border-radius: 50%;
  appearance: none;
}
.choice:active,
.choice:has(:checked) {
  border-color: var(--accent-fill);
  background: var(--accent-tint);
  box-shadow: 0 0 0 1px var(--accent-fill);
}
.choice:has(:checked) b {
  color: var(--accent);
}
.choice input:checked {
  border: 0;
  background: var(--primary);
}
.choice input:checked::before {
  content: '';
  width: 6px;
  height: 11px;
  margin-top: -2px;
  border: solid var(--on-fill);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
.clear {
  min-height: 44px;
  padding: 0 4px;
  background: none;
  color: var(--accent);
  font-size: 14px;
}

#writing {
  display: block;
  min-height: 38dvh;
  font-size: 17px;
  line-height: 1.6;
  resize: vertical;
}

.other-version {
  margin: 16px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--warning-tint);
  text-align: left;
}
.other-version p {
  margin: 0;
  color: var(--warning);
  font-size: 14px;
}
.other-version blockquote {
  overflow-y: auto;
  max-height: 38dvh;
  margin: 12px 0 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: var(--card);
  color: var(--ink);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.other-version .pair {
  flex-wrap: wrap;
  margin-top: 12px;
  white-space: nowrap;
}
