import './base.css';

const MIN_SHELL_WIDTH = 860;

const rootElement = document.getElementById('root') as HTMLElement;

if (window.innerWidth >= MIN_SHELL_WIDTH) {
  const { renderShell } = await import('./shell/renderShell');
  renderShell(rootElement);
} else {
  const { renderApp } = await import('./renderApp');
  await renderApp(rootElement);
}
