import './preview.css';

import { clear as clearStorage } from 'idb-keyval';
import { Suspense, use } from 'react';
import { createPortal } from 'react-dom';

import { Root } from '@/Root';

import { seedStorage } from '../seedStorage';
import { browserServices } from './browserServices';
import { cancelClicksAfterDrag } from './cancelClicksAfterDrag';
import { observeFittedText } from './observeFittedText';

async function loadSampleLedger(options) {
  const response = await fetch(require('../sample-ledger.csv'));
  await seedStorage(browserServices.storage, new Uint8Array(await response.arrayBuffer()), options);
}

async function applyLedgerParameter() {
  const url = new URL(window.location.href);
  if (url.searchParams.get('ledger') !== 'sample') return;
  await loadSampleLedger({ onlyIfEmpty: true });
}

function restartApp() {
  window.location.assign('/');
}

const ledgerPreparation = applyLedgerParameter();
observeFittedText();
cancelClicksAfterDrag();

function PreparedRoot() {
  use(ledgerPreparation);
  return <Root services={browserServices} />;
}

export function BrowserPreview() {
  const controls = (
    <aside className="preview-controls">
      <button onClick={() => loadSampleLedger().then(restartApp)}>Load sample ledger</button>
      <button onClick={() => clearStorage().then(restartApp)}>Reset</button>
    </aside>
  );
  return (
    <Suspense>
      <PreparedRoot />
      {createPortal(controls, document.body)}
    </Suspense>
  );
}
