@font-face {
  font-family: 'FontAwesome7Free-Solid';
  src: url('@react-native-vector-icons/fontawesome-free-solid/fonts/fa-solid-900.ttf');
}

:root {
  --page-padding: 16px;
  --content-height: calc(100dvh - 2 * var(--page-padding));
  --primary-color: #133e87;
  --error-color: #b22222;
  --secondary-text-color: #505a66;
}

body {
  margin: 0;
  background: #e9edf2;
  color: #17202b;
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: var(--page-padding);
}

.frame {
  position: relative;
  flex: none;
  width: var(--frame-width, 390px);
  height: min(var(--frame-height, 844px), var(--content-height));
  /* Clips the app, and anchors its fixed-position elements to the frame. */
  contain: strict;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 0 0 6px #17202b;
}

.frame[data-size='small'] {
  --frame-width: 360px;
  --frame-height: 640px;
}

.frame[data-size='large'] {
  --frame-width: 430px;
  --frame-height: 932px;
}

.frame-screen {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

.gradient {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.dialog-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: center;
  padding: 32px;
  background: rgb(0 0 0 / 45%);
}

.dialog {
  padding: 24px 24px 8px;
  border-radius: 16px;
  background: #fff;
  line-height: 1.4;
  overflow-wrap: anywhere;

  h2 {
    margin: 0;
    font-size: 19px;
  }

  button {
    min-height: 48px;
    padding: 0 12px;
    border: 0;
    background: none;
    color: var(--primary-color);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }

  .destructive {
    color: var(--error-color);
  }
}

.dialog-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
}

@media (width < 800px) {
  :root {
    --page-padding: 0px;
  }

  #root {
    flex-direction: column;
    align-items: center;
    gap: 0;
  }

  .frame {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}
