body {
  background: light-dark(#dde2db, #0b0e0c);
  display: flex;
  justify-content: center;
}
#root {
  flex: 0 1 430px;
  min-width: 0;
}

@media (min-width: 860px) {
  #root {
    align-self: center;
    border: 8px solid #242b27;
    border-radius: 32px;
    flex: 0 0 390px;
    height: min(844px, 100% - 32px);
    overflow: clip;
  }
}

.panel {
  box-sizing: border-box;
  color: light-dark(#161b18, #f1f4f1);
  font:
    14px/1.45 PlexRegular,
    system-ui,
    sans-serif;
  height: 100vh;
  overflow-y: auto;
  padding: 24px 12px 24px 32px;
  width: 440px;
}
.panel h1 {
  font:
    20px PlexBold,
    system-ui;
  margin: 0;
}
.panel h2 {
  font:
    15px PlexBold,
    system-ui;
  margin: 20px 0 4px;
}
.panel p,
.panel small {
  color: light-dark(#4f584f, #96a099);
  margin: 0 0 6px;
}
.panel .line {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-bottom: 6px;
}
.panel :is(button, select, input) {
  background: light-dark(#fff, #1b201d);
  border: 1px solid #758377;
  border-radius: 8px;
  color: inherit;
  font: inherit;
  padding: 4px 10px;
}
.panel button {
  cursor: pointer;
}
.panel ul {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
}
.panel li {
  align-items: center;
  background: light-dark(#f9faf7, #171c19);
  border-radius: 10px;
  display: flex;
  gap: 6px;
  padding: 8px 12px;
}
.panel li div {
  display: grid;
  flex: 1;
}
.panel li small {
  margin: 0;
}

.voice {
  background: #fff9ec;
  color: #161b18;
  font:
    11px/16px system-ui,
    sans-serif;
  inset: 0 0 auto;
  pointer-events: none;
  position: fixed;
  text-align: center;
}

.time-picker {
  background: none;
  border: 1px solid #758377;
  border-radius: 8px;
  direction: ltr;
  font: 28px PlexMedium;
  min-height: 56px;
  padding: 0 16px;
}
