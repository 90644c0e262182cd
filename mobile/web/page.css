@font-face {
  font-family: Comfortaa-Bold;
  src: url('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
  font-display: block;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  position: relative;
  display: flex;
  height: 100%;
  margin: auto;
  overflow: hidden;
  background: Canvas;
}

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* The navigator leaves other tabs behind this one, where the keyboard would reach them. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* On a wide window the app keeps a phone's width. */
@media (min-width: 600px) {
  body {
    background: #04222b;
  }

  #root {
    max-width: 430px;
  }
}
