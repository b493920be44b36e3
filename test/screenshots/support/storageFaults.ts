// These functions run in the page. There SQLite runs in a worker, and async-storage is localStorage.

export function rejectDatabaseCalls() {
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
}

export function suspendDatabaseCalls() {
  Worker.prototype.postMessage = () => {};
}

export function rejectAsyncStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new Error('disk is full');
  };
}
