/** The owner of the data that is created while nobody is signed in. */
export const LOCAL_OWNER_ID = 'local';
