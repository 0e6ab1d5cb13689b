import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Dialog } from '../../components/dialog';

/** A page cannot open the browser's settings, so the button shows the steps. */
export function OpenSettingsButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open settings" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Allow the camera in your browser" onDismiss={() => setIsOpen(false)}>
          <Card>
            <AppText>1. Tap the icon at the start of the address bar.</AppText>
            <AppText>2. Choose Permissions or Website Settings.</AppText>
            <AppText>3. Set Camera to Allow, then reload this page.</AppText>
          </Card>
          <Button label="Close" variant="text" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
