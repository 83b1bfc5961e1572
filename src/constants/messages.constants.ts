export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save. Nothing you entered is lost: check that your phone has free storage, then try again.';
