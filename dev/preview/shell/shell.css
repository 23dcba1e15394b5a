:root {
  color-scheme: light dark;
}
.shell {
  --card: light-dark(#fff, #23272e);
  --muted: light-dark(#5b6470, #b0b6bf);
  --line: light-dark(#e1e5e9, #3a4049);
  --brand: light-dark(#1560cf, #7db8ff);
  --tint: light-dark(#e8f0fe, #1a3a5a);
  display: flex;
  flex: 1;
  min-height: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 0 24px;
  background: light-dark(#dfe4ec, #0c0e12);
  color: light-dark(#1f2733, #fff);
  font-size: 14px;
  line-height: 20px;
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1b1f27;
  border-radius: 40px;
  overflow: hidden;
  background: #1b1f27;
  box-shadow: 0 20px 50px rgb(16 24 40 / 30%);
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.dev-menu {
  flex: 0 1 760px;
  max-height: min(864px, 100vh - 28px);
  overflow-y: auto;
}
.dev-menu h1 {
  margin: 4px 0;
  font-size: 20px;
}
.dev-menu h2 {
  margin: 0;
  font-size: 15px;
}
.dev-menu p,
.dev-menu small {
  margin: 0;
  color: var(--muted);
}
.dev-menu small {
  display: block;
  font-size: 12px;
}
.dev-menu .sections {
  margin-top: 14px;
  columns: 340px;
  column-gap: 14px;
}
.dev-menu section {
  display: grid;
  gap: 10px;
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 14px;
  background: var(--card);
  break-inside: avoid;
}
.dev-menu .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.dev-menu .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.dev-menu button,
.dev-menu select {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--brand);
  font: inherit;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  cursor: pointer;
}
.dev-menu button:active {
  opacity: 0.6;
}
.dev-menu input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--brand);
}
