import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `navigate`, unlike `push`, opens one screen for a double tap. */
function openRoute(pathname, params) {
  Keyboard.dismiss();
  router.navigate({ pathname, params });
}

export const openSecurities = () => openRoute('/');
export const openFunds = () => openRoute('/funds');
export const openImportPreview = () => openRoute('/import');
export const openDisclaimer = () => openRoute('/disclaimer');
export const openNewSecurity = () => openRoute('/securities/new');
export const openSecurity = (securityId) => openRoute('/securities/[securityId]', { securityId });
export const openSecurityEditor = (securityId) => openRoute('/securities/[securityId]/edit', { securityId });

/** `capitalSecurityId`, if given, names the security whose capital field takes focus. */
export const openPriceUpdate = (capitalSecurityId) => openRoute('/prices', capitalSecurityId && { capitalSecurityId });

/** `initialValues` holds `side`, and optionally `priceMilli`. */
export function openTradeEntry(securityId, initialValues) {
  openRoute('/securities/[securityId]/record', { securityId, ...initialValues });
}

export function openTrade({ securityId, id }) {
  openRoute('/securities/[securityId]/trades/[tradeId]', { securityId, tradeId: id });
}

export function openTradeEditor({ securityId, id }) {
  openRoute('/securities/[securityId]/trades/[tradeId]/edit', { securityId, tradeId: id });
}

export function replaceWithSecurity(securityId) {
  Keyboard.dismiss();
  router.replace({ pathname: '/securities/[securityId]', params: { securityId } });
}

export function returnToSecurities() {
  Keyboard.dismiss();
  router.dismissTo('/');
}

export function closeScreen() {
  Keyboard.dismiss();
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
