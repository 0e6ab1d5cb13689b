import { type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SPACING } from '../../theme';
import { DiscardDialog } from '../discard-dialog';
import { dismissRetryToast, dismissToast } from '../toast-store';
import { SheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './sheet-parts';

const EXIT_TIMEOUT_MS = 500;

/**
 * Returns a container that disappears `EXIT_TIMEOUT_MS` after its owner unmounts. The library removes a sheet only when
 * its exit animation completes, and a drag cancels that animation, which would leave the sheet over the app for good.
 */
function useExpiringContainer(): ComponentType<PropsWithChildren> {
  const [useIsExpired] = useState(() => create(() => false));
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    // Fast Refresh runs the cleanup of a component that stays mounted.
    clearTimeout(timerRef.current);
    return () => {
      timerRef.current = setTimeout(() => useIsExpired.setState(true), EXIT_TIMEOUT_MS);
    };
  }, [useIsExpired]);
  return useCallback(
    function ExpiringContainer({ children }: PropsWithChildren): ReactNode {
      return useIsExpired() ? null : <SheetContainer>{children}</SheetContainer>;
    },
    [useIsExpired],
  );
}

interface SheetProps {
  /** One `SheetPage` or sheet list at a time. It is rendered through a portal, so it must hold its own input state. */
  children: ReactNode;
  /** Called when the user closes the sheet, and not when it is unmounted. */
  onClose: () => void;
}

/** A modal bottom sheet as tall as its content, shown while it is mounted. */
export function Sheet({ children, onClose }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const containerComponent = useExpiringContainer();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    const modal = modalRef.current;
    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    dismissToast();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  const requestClose = useCallback(
    () => (hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose()),
    [hasUnsavedInput, onClose],
  );
  const controls = useMemo(() => ({ requestClose, setHasUnsavedInput }), [requestClose]);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  function discardInput(): void {
    // The Retry of a failed save would submit the discarded input.
    dismissRetryToast();
    onClose();
  }

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // The room for the offline banner is not part of topInset: the library misplaces a sheet when that inset
        // changes, and when a resize makes the sheet reach it.
        topInset={insets.top}
        maxDynamicContentSize={windowHeight - insets.top - SPACING.huge}
        enablePanDownToClose={!hasUnsavedInput}
        keyboardBlurBehavior="restore"
        containerComponent={containerComponent}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // Also fires after the exit animation of an unmounted sheet, whose ref is null.
        onDismiss={() => modalRef.current && onClose()}
      >
        <SheetContext value={controls}>{children}</SheetContext>
      </BottomSheetModal>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={discardInput} onDismiss={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
