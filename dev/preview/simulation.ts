import { createStore } from 'zustand'
import type { AudioSessionEvent } from '@/services/AudioSession'
import type { StoreMode } from '../createDevBilling'
import { EventChannel } from '../EventChannel'

type SimulationState = {
  isOffline: boolean
  storeMode: StoreMode
  lastSpokenText: string
}

/** What the panel controls and the stand-ins observe. */
export const simulation = {
  store: createStore<SimulationState>(() => ({
    isOffline: false,
    storeMode: 'purchased',
    lastSpokenText: '',
  })),
  audioEvents: new EventChannel<AudioSessionEvent>(),
  foregroundEvents: new EventChannel<boolean>(),
  sharedFiles: new EventChannel<File>(),
}
