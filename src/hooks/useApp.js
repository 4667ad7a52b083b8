import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ store, actions, now, services }`. */
export const AppContext = createContext(null);

export const useAppState = (selector) => useStore(useContext(AppContext).store, selector);
export const useActions = () => useContext(AppContext).actions;
export const useServices = () => useContext(AppContext).services;
