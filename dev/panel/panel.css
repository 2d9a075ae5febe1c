/* The body is the phone. Its transform confines the app's fixed-position dialogs to the frame. */
.has-dev-panel {
  overflow: auto;
  background: #07080b;
  color-scheme: dark;
}
.has-dev-panel body {
  overflow: visible;
  transform: translateZ(0);
}
.has-dev-panel #root {
  overflow: hidden;
  border-radius: inherit;
}

#dev-panel {
  position: absolute;
  top: 100%;
  box-sizing: border-box;
  width: 100%;
  padding: 16px;
  color: var(--text);
  font:
    13px/1.4 Inter_400Regular,
    sans-serif;
}

#dev-panel .sections {
  columns: 300px;
  column-gap: 12px;
}

@media (min-width: 780px) {
  .has-dev-panel body {
    width: 390px;
    height: min(844px, calc(100vh - 48px));
    margin: 24px 32px;
    border-radius: 24px;
    box-shadow: 0 0 0 8px var(--raised);
  }
  .has-dev-panel {
    height: auto;
  }
  #dev-panel {
    top: -8px;
    left: calc(100% + 32px);
    width: min(1040px, calc(100vw - 490px));
    max-height: calc(100vh - 16px);
    padding: 0;
    overflow-y: auto;
  }
}

#dev-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-bottom: 12px;
  padding: 14px;
  break-inside: avoid;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
#dev-panel h2 {
  margin: 0;
  font:
    14px Inter_700Bold,
    sans-serif;
}
#dev-panel p {
  margin: 0;
  color: var(--muted);
}
#dev-panel [role='alert'] {
  color: var(--dangerText);
}
#dev-panel :is(label, form, li, .buttons) {
  display: flex;
  align-items: center;
  gap: 6px;
}
#dev-panel label {
  justify-content: space-between;
}
#dev-panel .buttons {
  flex-wrap: wrap;
}
#dev-panel form input {
  flex: 1;
  min-width: 0;
}
#dev-panel select {
  width: 132px;
}
#dev-panel input[type='file'] {
  width: 132px;
  color: transparent;
}

#dev-panel :is(button, select, form input),
#dev-panel ::file-selector-button {
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
}
#dev-panel ::file-selector-button {
  width: 100%;
}
#dev-panel button {
  cursor: pointer;
}
#dev-panel button:hover {
  border-color: var(--link);
}

#dev-panel ol {
  display: grid;
  gap: 4px;
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
}
#dev-panel li b {
  flex: 0 0 76px;
  color: var(--muted);
  font-weight: normal;
}
#dev-panel li :is(button, span) {
  overflow-wrap: anywhere;
  text-align: left;
}
