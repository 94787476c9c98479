export { fillField, getControl, press, waitForText } from './controls.js';
export { launchBrowser } from './launch-browser.js';
export { goToPath, openApp, setOffline } from './open-app.js';
export { waitForIdle } from './wait-for-idle.js';
