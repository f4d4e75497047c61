.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: var(--surface);
  color: var(--text);
  color-scheme: dark;
  font:
    13px/1.4 Manrope_500Medium,
    system-ui,
    sans-serif;
}
.workbench :is(h1, h2, h3, p, ul) {
  margin: 0;
  padding: 0;
}
.workbench :is(h1, h2, h3, button, strong) {
  font-family: Manrope_700Bold, system-ui, sans-serif;
  font-weight: normal;
}
.workbench h1 {
  font-size: 20px;
}
.workbench h2 {
  color: var(--periwinkle);
  font-size: 11px;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}
.workbench h3 {
  font-size: 14px;
}
.workbench p {
  color: var(--textMuted);
}
.workbench h3 time {
  font-variant-numeric: tabular-nums;
}
.workbench button {
  padding: 9px 14px;
  border: 1px solid var(--glassEdge);
  border-radius: 99px;
  background: var(--glass);
  color: inherit;
  font-size: 13px;
  white-space: nowrap;
  cursor: pointer;
}
.workbench button:hover:enabled {
  background: var(--glassSelected);
}
.workbench button:disabled {
  cursor: default;
  opacity: 0.45;
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border-radius: 32px;
  background: var(--ground);
  box-shadow:
    0 0 0 7px var(--black),
    0 0 0 8px var(--glassEdge);
}
.phone > *,
.phone iframe,
.systemScreen {
  position: absolute;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border: 0;
}

.systemScreen {
  display: flex;
  flex-direction: column;
  gap: 12px;
  align-items: center;
  justify-content: center;
  padding: 72px 14px 32px;
  background: linear-gradient(165deg, var(--skyIndigo), var(--skyNavy) 55%, var(--skyTeal));
}
.clock {
  flex: 1;
  font-size: 84px;
}
.systemScreen article {
  display: flex;
  gap: 8px;
  align-items: center;
  align-self: stretch;
  padding: 12px 14px 12px 8px;
  border-radius: 22px;
  background: var(--tabBar);
}
.systemScreen article div {
  flex: 1;
}

.panel {
  display: grid;
  gap: 14px;
  width: 356px;
  height: min(860px, 100vh - 24px);
  align-content: start;
  overflow-y: auto;
}
.panel section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--raised);
}
.pair,
.stack {
  display: grid;
  gap: 8px;
}
.pair,
.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 8px;
}
.row {
  display: flex;
  gap: 6px;
  align-items: center;
  min-height: 26px;
  accent-color: var(--periwinkle);
}
.row span {
  flex: 1;
}
.panel .row button {
  padding: 2px 10px;
}

.widget {
  display: grid;
  align-content: space-between;
  margin: 0;
  padding: 12px 16px;
  border-radius: 20px;
  background: linear-gradient(165deg, var(--skyIndigo), var(--ground));
}
.widget strong {
  font-size: 44px;
  line-height: 1;
}

@media (width < 820px) {
  .panel {
    display: none;
  }
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
}
