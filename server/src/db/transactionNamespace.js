import { AsyncLocalStorage } from 'node:async_hooks';

const storage = new AsyncLocalStorage();

/** The interface that `Sequelize.useCLS` expects, so that every query joins the open transaction. */
export const transactionNamespace = {
    run: (callback) => storage.run(new Map(), callback),
    bind: (callback) => AsyncLocalStorage.bind(callback),
    get: (key) => storage.getStore()?.get(key),
    set: (key, value) => storage.getStore().set(key, value),
};
