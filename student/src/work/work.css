.work {
  max-width: 760px;
  margin: 0 auto;
  padding: 24px 16px;
}
.work header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 8px;
}
.work h1 {
  min-width: 0;
  margin: 0;
}
.work button {
  white-space: nowrap;
  flex: none;
}
.work ul {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin: 0 0 24px;
  padding: 0;
}
.work li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 16px 20px;
}
.work li > div {
  flex: 999 1 260px;
  min-width: 0;
}
.work li > button {
  flex: 1 0 124px;
}
.work h3 {
  margin: 0;
  font-size: 17px;
}
.work summary {
  padding: 10px 0;
  font-size: 18px;
  font-weight: 700;
  cursor: pointer;
}
.work p:empty {
  margin: 0;
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0 0;
}
.badge.late {
  background: var(--danger-tint);
  color: var(--danger);
}
.badge.other {
  background: var(--info-tint);
  color: var(--info);
}

.remember {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-top: 24px;
}

.remember input {
  flex: none;
  width: 24px;
  min-height: 24px;
  margin: 0;
  accent-color: var(--accent-fill);
}
