/** Runs in the page. Lets a test wait out the app's calls and hold new ones. */
export function trackCalls() {
  const { send } = XMLHttpRequest.prototype;
  const answers = [];
  let held;

  XMLHttpRequest.prototype.send = function (body) {
    if (held) {
      held.push(() => this.send(body));
    } else {
      answers.push(new Promise(end => this.addEventListener('loadend', end)));
      send.call(this, body);
    }
  };
  window.holdCalls = async () => {
    held = [];
    await Promise.all(answers);
  };
  window.releaseCalls = () => {
    const calls = held;
    held = undefined;
    calls.forEach(call => call());
  };
}

/** Does `work` while no page has a call to the server under way. */
export async function betweenCalls(contexts, work) {
  const pages = contexts.flatMap(context => context.pages());
  const inEveryPage = step =>
    Promise.all(pages.map(page => page.evaluate(step)));
  await inEveryPage(() => window.holdCalls?.());
  await work();
  await inEveryPage(() => window.releaseCalls?.());
}
