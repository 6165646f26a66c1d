import {useMemo, useRef, useState} from 'react';
import Button from '~components/Common/Button';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import DialogContext from '~context/DialogContext';

/**
 * Shows queued dialogs one at a time. Each resolves once its sheet has closed,
 * so that the caller may present another modal.
 */
const DialogProvider = ({children}) => {
  const [dialogs, setDialogs] = useState([]);
  const [isClosing, setIsClosing] = useState(false);
  const isConfirmedRef = useRef(false);
  const [dialog] = dialogs;

  const actions = useMemo(() => {
    const enqueueDialog = options =>
      new Promise(resolve =>
        setDialogs(queue => [...queue, {...options, resolve}]),
      );
    return {
      showConfirmation: options =>
        enqueueDialog({cancelLabel: 'Cancel', ...options}),
      showMessage: options => enqueueDialog({confirmLabel: 'OK', ...options}),
    };
  }, []);

  const closeDialog = isConfirmed => {
    isConfirmedRef.current = isConfirmed;
    setIsClosing(true);
  };

  const resolveDialog = () => {
    dialog?.resolve(isConfirmedRef.current);
    setDialogs(queue => queue.slice(1));
    setIsClosing(false);
  };

  return (
    <DialogContext value={actions}>
      {children}
      <Sheet
        isOpen={Boolean(dialog) && !isClosing}
        title={dialog?.title}
        onClose={() => closeDialog(false)}
        onClosed={resolveDialog}
        footer={
          <>
            <Button
              label={dialog?.confirmLabel}
              variant={dialog?.isDestructive ? 'danger' : 'accent'}
              onPress={() => closeDialog(true)}
            />
            {dialog?.cancelLabel && (
              <Button
                label={dialog.cancelLabel}
                variant="outline"
                onPress={() => closeDialog(false)}
              />
            )}
          </>
        }>
        <Text color="textSecondary">{dialog?.message}</Text>
      </Sheet>
    </DialogContext>
  );
};

export default DialogProvider;
