// Runs Python in Pyodide, which is loaded on first use from its npm package.

const TIME_LIMIT_MS = 4000;
const SIGINT = 2;

const RUNNER = `
import contextlib, io, json, random, sys

def run(setup, code, execute):
    output = io.StringIO()
    names = {'__name__': '__main__'}
    random.seed(0)
    sys.stdin = io.StringIO()
    try:
        programs = [compile(source, '<listing>', 'exec') for source in (setup, code)]
        if execute:
            for program, stream in zip(programs, (io.StringIO(), output)):
                with contextlib.redirect_stdout(stream):
                    exec(program, names)
    except KeyboardInterrupt:
        return json.dumps({'error': 'it does not end'})
    except BaseException as error:
        return json.dumps({'error': f'{type(error).__name__}: {error}'})
    return json.dumps({'output': output.getvalue()})

run
`;

let deadline = Infinity;
let loading;

async function load() {
  const { loadPyodide } = await import('pyodide');
  const pyodide = await loadPyodide();
  // Python polls this cell for signals as it runs, so a getter can stop an endless loop without a second thread.
  pyodide.setInterruptBuffer({
    get 0() {
      if (performance.now() < deadline) return 0;
      deadline = performance.now() + 100;
      return SIGINT;
    },
    set 0(_) {},
  });
  return pyodide.runPython(RUNNER);
}

async function call(setup, code, execute) {
  loading ??= load();
  const run = await loading;
  deadline = performance.now() + TIME_LIMIT_MS;
  try {
    return JSON.parse(run(setup, code, execute));
  } finally {
    deadline = Infinity;
  }
}

/** { output } of `code`, run in fresh globals after `setup`, or { error }. */
export const runPython = (code, setup = '') => call(setup, code, true);

/** { error } when the code is not valid Python. */
export const compilePython = (code) => call('', code, false);

export const hasBlanks = (code) => /\.\.\.|…/.test(code);

export const trimOutput = (text) => text.replace(/[ \t]+$/gm, '').trim();
