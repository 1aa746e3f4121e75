/** A process that can be killed just before any call to its device. After that no call returns. */
export function createProcess(callsToLive = Infinity) {
  let markDead;
  const process = {
    callsToLive,
    calls: 0,
    alive: true,
    died: new Promise(resolve => (markDead = resolve)),

    kill() {
      process.alive = false;
      markDead();
    },

    guard: (part, whenDead = () => new Promise(() => {})) =>
      new Proxy(part, {
        get(_, name) {
          if (typeof part[name] !== 'function') {
            return part[name];
          }
          return (...args) => {
            process.calls += 1;
            if (process.calls > process.callsToLive) {
              process.kill();
            }
            return process.alive ? part[name](...args) : whenDead();
          };
        },
      }),
  };
  return process;
}
