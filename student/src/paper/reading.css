/* A paper with passages: the passage and the question each scroll alone, and the number grid is in a drawer. */
.paper.reading {
  --width: 1440px;
}
.reading .panes {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  gap: 8px;
  height: 100%;
  padding: 8px;
}
.reading .stage,
.panes .passage-pane {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.reading .question {
  flex: 1 1 0;
  overflow-y: auto;
  padding-top: 8px;
}
.panes .passage-pane.card {
  overflow: hidden;
  padding: 0;
}
.passage-pane .passages {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 0;
}
.passage-pane .tabs {
  flex: none;
  overflow-y: auto;
  max-height: 45%;
  margin: 0;
  padding: 8px 12px;
  border-bottom: 1px solid var(--outline);
}
.passage-pane .passage {
  flex: 1 1 0;
  overflow-y: auto;
  padding: 16px 20px;
  border-radius: 20px;
  outline-offset: -3px;
}
.passage > .rich {
  position: relative;
}

.gap[role='button'] {
  padding: 3px 24px 3px 6px;
  /* The drop-down's arrow, as a background so that it never wraps on to a line of its own. */
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 13px center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentColor 50%) right 8px center / 5px 5px no-repeat,
    var(--rich-ground);
  scroll-margin-block: 64px;
  cursor: pointer;
}
.gap-menu {
  position: absolute;
  right: 0;
  left: 0;
  z-index: 1;
  margin: 4px 0 12px;
  padding: 6px;
  border: 1px solid var(--control);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
  font-style: normal;
  scroll-margin-block: 44px 8px;
  white-space: normal;
}
.gap-menu .choices {
  gap: 2px;
}
.gap-menu .choice {
  gap: 12px;
  padding: 10px 12px;
  border-color: var(--line, transparent);
  border-radius: 12px;
}

.reading .side {
  position: absolute;
  bottom: 8px;
  left: 8px;
  z-index: 2;
  overflow-y: auto;
  width: min(460px, 100% - 16px);
  max-height: calc(100% - 16px);
  border: 1px solid var(--control);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
}
.reading .side:not(.open) {
  display: none;
}

@media (max-width: 379px) {
  .reading > footer .pair {
    gap: 8px;
    font-size: 14px;
  }
}
@media (min-width: 640px) {
  .reading .panes {
    flex-direction: row;
    justify-content: center;
  }
  .panes .passage-pane {
    flex-grow: 1.15;
  }
  .reading .stage {
    max-width: 760px;
  }
  .paper.reading > footer .pair > * {
    flex: 0 1 144px;
  }
  .drawer-toggle {
    margin-right: auto;
  }
}
@media (min-width: 860px) and (min-height: 481px) {
  .reading .panes {
    gap: 16px;
    padding: 16px;
  }
  .passage-pane .passage {
    padding: 20px 28px;
  }
}

/* On a phone on its side, the reminder's row moves up beside the title. */
@media (min-width: 640px) and (max-height: 480px) {
  .paper.reading {
    --bar-height: 52px;
    display: grid;
    height: 100%;
  }
  .paper.reading > header {
    position: static;
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .reading .bar {
    width: 100%;
  }
  .reading .strip {
    height: var(--bar-height);
    border: 0;
    font-size: 14px;
  }
  .paper.reading > footer .pair {
    padding-block: 4px;
  }
  .reading > footer .pair > * {
    min-height: 44px;
  }
}
/* Too small for two panes at once, so the page scrolls from one to the other. */
@media (max-width: 639px) and (max-height: 600px) {
  .reading .panes {
    position: static;
    height: auto;
  }
  .reading .side {
    position: fixed;
    bottom: 76px;
    max-height: calc(100% - 84px);
  }
  .reading .question h2 {
    scroll-margin-bottom: 130px;
  }
  .panes .passage-pane {
    flex: none;
    height: 50vh;
  }
  .reading .stage,
  .reading .question {
    flex: none;
  }
}
