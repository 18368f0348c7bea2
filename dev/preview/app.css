html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone draws no scrollbars or focus rings, and its inputs grow with their text. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* A system notification, drawn by FakePushGateway. */
.push-banner {
  position: fixed;
  inset: 50px 10px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border: 0;
  border-radius: 22px;
  background: #f1f2f6;
  box-shadow: 0 10px 30px rgb(15 23 42 / 30%);
  color: #0f172a;
  font:
    14px/19px system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}

/* A covered screen keeps its size, as on a phone. At size zero, FlashList mounts every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
