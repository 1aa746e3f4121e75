/** Runs in the page. Timers are left alone, since audio and animations run in real time. */
function shiftNow(offsetMs) {
  Date.now = () => Math.round(performance.timeOrigin + performance.now() + offsetMs);
}

/** Sets the page's clock, which then runs on, also through reloads. */
export async function setClock(page, time) {
  const offsetMs = Date.parse(time) - Date.now();
  await page.addInitScript(shiftNow, offsetMs);
  await page.evaluate(shiftNow, offsetMs);
}
