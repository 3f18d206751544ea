import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { motion } from '../../theme';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetProps = SheetPanelProps;

/** A bottom sheet, centred on tablets. Its children are mounted only while it is on screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  // A closing sheet keeps its last content, although the caller's data for it is already gone.
  const openProps = useRef(props);
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  useEffect(() => {
    if (isOpen) {
      openProps.current = props;
    }
  });

  // A layout effect's cleanup precedes the `autoFocus` of a field that appears as the sheet closes.
  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      return () => Keyboard.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (isMounted && !isOpen) {
      const timer = setTimeout(() => setIsMounted(false), motion.sheetCloseMs);
      return () => clearTimeout(timer);
    }
  }, [isOpen, isMounted]);

  if (!isMounted) {
    return null;
  }
  // The key gives a sheet that reopens while it closes fresh content state.
  return (
    <Overlay key={openCount} isModal={isOpen} onDismiss={onClose}>
      <SheetPanel {...(isOpen ? props : openProps.current)} isOpen={isOpen} />
    </Overlay>
  );
}
