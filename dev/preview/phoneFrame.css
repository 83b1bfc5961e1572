.page {
  display: flex;
  height: 100%;
  color: var(--text);
  background: var(--background);
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  isolation: isolate;
  background: var(--background);
}

/* A phone overlays its scroll indicators, and marks a focused field with the caret. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
  text-overflow: ellipsis;
  caret-color: var(--accent);
}

.phone [role='slider'] {
  touch-action: none;
}

.page[data-framed='true'] {
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px 56px;
  box-sizing: border-box;
  height: auto;
  min-height: 100%;
  padding: 24px;
  background: light-dark(#e9e6e1, #171513);
}

.page[data-framed='true'] .phone {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border-radius: 48px;
  box-shadow:
    0 0 0 9px #0a0908,
    0 0 0 11px #55504a,
    0 24px 64px rgb(0 0 0 / 30%);
}

.system-bars {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 54px;
}

.status-time::after {
  content: '9:41';
  font: 16px Inter-SemiBold;
}

.camera-cutout {
  width: 116px;
  height: 32px;
  border-radius: 16px;
  background: black;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 8px;
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: 8px auto;
  border-radius: 3px;
  background: var(--text);
}
