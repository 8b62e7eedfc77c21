/* Registered under their PostScript names, as on the phones. */

@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}
