@import './work/work.css';
@import './work/trial.css';
@import './paper/paper.css';
@import './paper/question.css';
@import './paper/reading.css';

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

[tabindex='-1']:focus {
  outline: none;
}
.message > p {
  margin: 0 0 20px;
  color: var(--secondary);
}
.message > * + :is(button, .button) {
  margin-top: 8px;
}
.code-form {
  padding-top: 20px;
  border-top: 1px solid var(--outline);
}
.code {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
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

.modal {
  position: fixed;
  inset: 0;
  z-index: 3;
  display: flex;
  overflow-y: auto;
  padding: 16px;
  background: var(--scrim);
}
.modal > .card {
  width: min(440px, 100%);
  margin: auto;
  border-radius: 24px;
}
.modal .pair {
  flex-wrap: wrap;
  white-space: nowrap;
}
.modal h2 {
  font-size: 24px;
  font-weight: 800;
}
.modal p {
  margin: 0 0 16px;
  color: var(--secondary);
}
.modal .caution {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
  font-weight: 600;
}
