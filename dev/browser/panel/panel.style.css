@import './controls.style.css';
@import './widget.style.css';

body {
  margin: 0;
  background: #dde7df;
  color: #0f172a;
  font:
    14px/20px Literata-Regular,
    serif;
  -webkit-font-smoothing: antialiased;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 3vw, 48px);
  height: 100vh;
  overflow: clip;
}

h1 {
  margin: 0;
  font:
    28px/36px Literata-Bold,
    serif;
}

h2 {
  margin: 0 0 2px;
  padding-left: 8px;
  border-left: 4px solid #43b05c;
  font:
    16px/20px Literata-Bold,
    serif;
}

p {
  margin: 0;
  color: #475569;
}

/* A short window gets a shorter phone. Scaling the frame would offset automated clicks. */
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #0f172a;
  border-radius: 40px;
  background: #f7faf8;
  box-shadow: 0 18px 40px rgb(15 23 42 / 22%);
}

.panel {
  display: grid;
  grid-template-columns: 372px;
  gap: 12px;
  box-sizing: border-box;
  max-height: 100vh;
  padding-block: 16px;
  overflow: hidden auto;
  scrollbar-width: thin;
}

.panel header {
  grid-column: 1 / -1;
  margin-bottom: 4px;
}

.column {
  display: grid;
  gap: 12px;
}

section {
  display: grid;
  align-content: start;
  gap: 8px;
  padding: 14px;
  border: 2px solid #dcfce7;
  border-radius: 16px;
  background: #fff;
}

@media (min-width: 1240px) {
  .panel {
    grid-template-columns: 372px 372px;
  }
}
