export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore = {
  load: async () => JSON.parse(await storage.getItem('login')),
  save: login => storage.setItem('login', JSON.stringify(login)),
  clear: () => storage.removeItem('login'),
};
