// Makes the body, which is the phone's screen, pass for the window. react-native-web measures the
// root element and the visual viewport, and refuses `Dimensions.set` in a browser.
const width = { get: () => document.body.clientWidth };
const height = { get: () => document.body.clientHeight };

Object.defineProperties(document.documentElement, { clientWidth: width, clientHeight: height });
Object.defineProperties(visualViewport, { width, height });

// A body always reports an offset of 0, which would put a measured view and a touch on it apart.
Object.defineProperties(document.body, {
  offsetLeft: { get: () => document.body.getBoundingClientRect().left },
  offsetTop: { get: () => document.body.getBoundingClientRect().top },
});
