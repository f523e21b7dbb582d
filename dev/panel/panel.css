html:has(#panel) {
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#c9ced6, #2a303a);
}

/* Layout containment makes the body the containing block of dialogs, whose position is fixed. */
body:has(#panel) {
  contain: layout;
  overflow: visible;
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin-right: 344px;
}

body:has(#panel) #root {
  box-sizing: border-box;
  overflow: hidden;
  padding: 24px 0 0;
  border-radius: 24px;
  background: light-dark(#f4f6f8, #0e1116);
}

body:has(#panel) [aria-modal] {
  overflow: hidden;
  border-radius: 24px;
}

#panel {
  position: fixed;
  top: 0;
  left: calc(100% + 24px);
  display: grid;
  gap: 6px;
  box-sizing: border-box;
  overflow-y: auto;
  width: 320px;
  max-height: 100%;
  padding: 4px 16px 16px;
  border-radius: 16px;
  font:
    13px/18px Manrope_400Regular,
    system-ui;
  background: light-dark(#fff, #1b2028);
}

#panel :is(h2, strong) {
  display: block;
  font:
    15px/21px Manrope_700Bold,
    system-ui;
}

#panel h2 {
  margin: 12px 0 0;
}

#panel :is(.field, .buttons) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

#panel :is(button, select, output) {
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  background: light-dark(#e9ecf0, #272d37);
}

#panel select {
  width: 160px;
}

#panel button {
  flex-grow: 1;
}

#panel button:enabled {
  cursor: pointer;
}

#panel ul {
  overflow-y: auto;
  max-height: 90px;
  margin: 0;
  padding: 0 8px;
  list-style: none;
}
