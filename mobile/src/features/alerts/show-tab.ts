import { type Href, router } from 'expo-router';

/** Closes the screens above the tabs, where `navigate` alone would stack a second set of tabs on them. */
export function showTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
