import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const APP_FOLDER = path.join(__dirname, '../..');
const LIBRARY_FOLDER = path.dirname(require.resolve('expo-widgets/package.json'));

/** Runs the script with which Xcode builds the JavaScript that a widget starts with. */
function buildRuntimeSource() {
  const folder = mkdtempSync(path.join(tmpdir(), 'baseline-widgets-'));
  const bundle = path.join(folder, 'runtime.js');
  const script = path.join(LIBRARY_FOLDER, 'scripts/build-bundle.mjs');
  try {
    execFileSync(
      process.execPath,
      [script, APP_FOLDER, '--bundle-output', bundle, '--max-workers', '1'],
      {
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
    return readFileSync(bundle, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Gives a function that runs a layout as a widget does: as text, with none of the app around it. */
export function startWidgetRuntime() {
  const context = vm.createContext({});
  vm.runInContext(buildRuntimeSource(), context);
  return (layoutText, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layoutText})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

/** The library's Swift draws these, and silently leaves out any other view. */
export function drawableViewTypes() {
  const swift = readFileSync(path.join(LIBRARY_FOLDER, 'ios/Widgets/DynamicView.swift'), 'utf8');
  return [...swift.matchAll(/case "([\w.]+)":/g)].map(([, type]) => type);
}

export function viewsIn(view) {
  const children = [view.props.children].flat().filter(Boolean);
  return [view, ...children.flatMap(viewsIn)];
}

export function textsIn(view) {
  return viewsIn(view).flatMap(({ props }) => props.text ?? []);
}

export function modifiersIn(view, type) {
  return viewsIn(view)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter((modifier) => modifier.$type === type);
}
