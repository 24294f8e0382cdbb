import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, when the store has been created. */
export const startApp = createAction('lifecycle/startApp');

/** Dispatched each time the app returns to the foreground. */
export const resumeApp = createAction('lifecycle/resumeApp');
