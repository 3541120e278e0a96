let openDialog;

/** Android's date and time dialogs. On iOS the picker is a view. */
export const dateDialog = {
  isOpen: () => openDialog !== undefined,
  choose(date: Date) {
    const utcOffset = -date.getTimezoneOffset();
    close({ action: openDialog.action, timestamp: date.getTime(), utcOffset });
  },
  dismiss: () => close({ action: 'dismissedAction' }),
  reset() {
    openDialog = undefined;
  },
};

function close(answer) {
  openDialog.resolve(answer);
  dateDialog.reset();
}

const dialog = action => ({
  open: () =>
    new Promise(resolve => {
      openDialog = { action, resolve };
    }),
  dismiss: async () => true,
});

export const RNCDatePicker = dialog('dateSetAction');
export const RNCTimePicker = dialog('timeSetAction');
