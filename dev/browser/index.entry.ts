const MIN_PANEL_WINDOW_WIDTH = 840;

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  import('./panel.entry');
} else {
  import('./app.entry');
}
