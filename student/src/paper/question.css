.question-top {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 8px;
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
  margin: 0;
  color: var(--muted);
}

label.choice {
  cursor: pointer;
}
label.choice:active {
  --rich-ground: var(--accent-tint);
}
.rich img:not([src]) {
  display: inline-block;
  width: 240px;
  min-height: 80px;
  border: 1px dashed var(--control);
  background: var(--neutral-tint);
  color: var(--secondary);
  font-size: 14px;
}
.clear {
  margin-top: 8px;
  min-height: 44px;
  padding: 0 4px;
  background: none;
  color: var(--accent);
  font-size: 14px;
}

#writing {
  display: block;
  min-height: 38vh;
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
  max-height: 38vh;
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
