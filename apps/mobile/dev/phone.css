html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scrollbars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/*
 * A desktop browser reports no safe-area insets. react-native-safe-area-context reads them from the
 * padding of a hidden element, so these rules stand in for the status bar and the home indicator.
 */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 667px) {
  [style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* A phone keeps the layout, and so the scroll position, of a screen that another one covers. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* In a phone's Text, unlike its TextInput, `left` and `right` follow the layout direction. */
[dir='ltr'] {
  --start: left;
  --end: right;
}

[dir='rtl'] {
  --start: right;
  --end: left;
}

[style*='text-align: left']:not(input, textarea) {
  text-align: var(--start) !important;
}

[style*='text-align: right']:not(input, textarea) {
  text-align: var(--end) !important;
}
