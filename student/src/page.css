@import './work.css';
@import './paper/paper.css';
@import './paper/question.css';

@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 600 800;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

[tabindex='-1']:focus-visible {
  outline: none;
}
.message > p {
  margin: 0 0 20px;
  color: var(--secondary);
}
.message > * + :is(button, .button) {
  margin-top: 8px;
}
.pair {
  display: flex;
  gap: 12px;
}
.pair > * {
  flex: 1;
  min-height: 52px;
  padding: 0 12px;
}

dialog.card {
  width: min(440px, 100% - 32px);
  border: 0;
  border-radius: 24px;
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog .pair {
  flex-wrap: wrap;
  white-space: nowrap;
}
dialog h2 {
  font-size: 24px;
  font-weight: 800;
}
dialog p {
  margin: 0 0 16px;
  color: var(--secondary);
}
dialog .caution {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
  font-weight: 600;
}
