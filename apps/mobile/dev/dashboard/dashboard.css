:root {
  --background: #1c2123;
  --surface: #282e31;
  --border: #3a4245;
  --text: #f1ebdd;
  --text-secondary: #b0aea6;
  --accent: #f0b04a;
  --header-height: 64px;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-width: min-content;
  background: var(--background);
  color: var(--text);
  font: 14px/20px BricolageGrotesque-Regular;
}

h1,
h2 {
  font: 22px/28px BricolageGrotesque-Bold;
  letter-spacing: -0.02em;
}

.accent {
  color: var(--accent);
}

.label {
  color: var(--text-secondary);
  font: 11px/14px BricolageGrotesque-Medium;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

button,
select {
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 0;
  background: var(--surface);
  color: inherit;
  font: 14px/20px BricolageGrotesque-Medium;
  cursor: pointer;
}

button:hover,
select:hover {
  border-color: var(--accent);
}

button:active {
  background: var(--border);
}

header,
.clock {
  display: flex;
  align-items: center;
  gap: 8px;
}

header {
  justify-content: space-between;
  height: var(--header-height);
  padding: 0 24px;
  border-bottom: 1px solid var(--border);
}

.time {
  margin-right: 8px;
  color: var(--text-secondary);
  font-family: JetBrainsMono-Medium;
}

main {
  display: grid;
  grid-template-columns: 240px auto auto 240px;
  align-items: start;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
}

.phone {
  position: relative;
  overflow: hidden;
  border: 6px solid #000;
  border-radius: 44px;
  outline: 1px solid var(--border);
  background: #000;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - var(--header-height) - 44px, 844px);
  border: 0;
  /* The app follows the system's scheme, not this page's. */
  color-scheme: light dark;
}

.background-cover {
  position: absolute;
  inset: 0;
  display: none;
  place-content: center;
  background: #07181a;
}

iframe[inert] + .background-cover {
  display: grid;
}

section {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

h3 {
  margin-bottom: 4px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
  cursor: pointer;
}

.field select {
  width: 136px;
  min-height: 28px;
  padding: 0 4px;
}

.field input {
  width: 34px;
  height: 18px;
  border: 1px solid var(--text-secondary);
  background: linear-gradient(var(--text-secondary) 0 0) 2px center / 12px 12px no-repeat;
  appearance: none;
  cursor: pointer;
  transition: background-position 100ms;
}

.field input:checked {
  border-color: var(--accent);
  background: linear-gradient(#12100a 0 0) 18px center / 12px 12px no-repeat var(--accent);
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 8px;
}

.actions :first-child {
  grid-column: span 2;
}

.events,
.event {
  display: grid;
  gap: 4px;
}

.events {
  position: sticky;
  bottom: 16px;
}

.event {
  margin-top: 8px;
  padding: 10px 12px;
  border: 0;
  border-left: 3px solid var(--accent);
  background: var(--surface);
  overflow-wrap: anywhere;
  text-align: left;
}

/* A short phone has no bottom inset (phone.css), so round corners would clip its content. */
@media (max-height: 775px) {
  .phone {
    border-radius: 16px;
  }
}

@media (max-width: 1420px) {
  main {
    grid-template-columns: 216px auto auto 216px;
    gap: 16px;
    padding: 16px;
  }

  iframe {
    width: 360px;
  }

  .actions button {
    padding-inline: 0;
  }
}

@media (max-width: 1270px) {
  main {
    grid-template-columns: auto auto;
  }

  aside {
    order: 1;
  }
}
