html {
  height: 100%;
  overflow: hidden;
  background: #0f0f14;
  color-scheme: dark;
  font-family: system-ui, sans-serif;
}

body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
}

/* Only Metro's first build keeps the page empty for this long. */
#root:empty::before {
  content: 'Building the app…';
  margin: auto;
  color: #d0d0d8;
  animation: unseen 3s step-end;
}

@keyframes unseen {
  from {
    visibility: hidden;
  }
}

/* On a wide window the page itself is the phone, so that sheets and toasts stay inside it. */
@media (min-width: 800px) {
  html {
    display: grid;
    align-items: center;
    width: 390px;
    margin-left: calc(50vw - 356px);
    background: #33333b;
  }

  body {
    height: min(844px, 100vh - 32px);
    transform: translateX(0);
  }

  #screen,
  body > div:not(#root) > div,
  .auth-browser {
    clip-path: inset(0 round 24px);
  }
}

/* As on a phone, a covered screen keeps its size. With none, a long list would draw every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* What the phone's system would draw. */

.notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.notification {
  display: flex;
  border-radius: 16px;
  background: #3c3c46;
  box-shadow: 0 8px 24px #000a;
}

.notification button {
  min-width: 44px;
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #fff;
  font: 15px/1.4 system-ui;
  text-align: left;
  cursor: pointer;
}

.notification button:first-child {
  display: grid;
  flex: 1;
}

.auth-browser {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  grid-template-rows: 48px 1fr;
  background: #25252e;
}

.auth-browser button {
  justify-self: start;
  padding: 0 20px;
  border: 0;
  background: none;
  color: #fff;
  font: 16px system-ui;
  cursor: pointer;
}

.auth-browser iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: #fff;
}

.date-picker {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid #464651;
  border-radius: 6px;
  background: #1b1b22;
  font: 20px system-ui;
}
