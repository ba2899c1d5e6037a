import type { ChangeEvent, ReactNode } from 'react'
import { useStore } from 'zustand'
import type { AudioSessionEvent } from '@/services/AudioSession'
import type { Services } from '@/services/Services'
import {
  expireDevSubscription,
  STORE_MODES,
  type StoreMode,
} from '../createDevBilling'
import { simulation } from './simulation'

const AUDIO_EVENTS: Record<string, AudioSessionEvent> = {
  'Start a call': { type: 'interruptionBegan' },
  'End the call': { type: 'interruptionEnded', shouldResume: true },
  'Unplug headphones': { type: 'outputDisconnected' },
  'Headset: play': { type: 'remoteCommand', command: 'play' },
  'Headset: pause': { type: 'remoteCommand', command: 'pause' },
  'Headset: next': { type: 'remoteCommand', command: 'next' },
}

type SimulationPanelProps = { services: Services }

function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
  const file = target.files?.[0]
  if (file) simulation.sharedFiles.emitEvent(file)
  target.value = ''
}

export function SimulationPanel({ services }: SimulationPanelProps): ReactNode {
  const { isOffline, storeMode, lastSpokenText } = useStore(simulation.store)
  const { setState } = simulation.store

  async function handleExpire(): Promise<void> {
    await expireDevSubscription(services.keyValueStorage)
    simulation.foregroundEvents.emitEvent(true)
  }

  return (
    <>
      <h2>Phone events</h2>
      {Object.entries(AUDIO_EVENTS).map(([label, event]) => (
        <button
          key={label}
          onClick={() => simulation.audioEvents.emitEvent(event)}
        >
          {label}
        </button>
      ))}

      <h2>Network</h2>
      <button onClick={() => setState({ isOffline: !isOffline })}>
        {isOffline ? 'Go online' : 'Go offline'}
      </button>

      <h2>Share a file, or drop one on the page</h2>
      <input type="file" aria-label="Shared file" onChange={handleFileChange} />

      <h2>App store</h2>
      <select
        aria-label="Purchase outcome"
        value={storeMode}
        onChange={({ target }) =>
          setState({ storeMode: target.value as StoreMode })
        }
      >
        {STORE_MODES.map((mode) => (
          <option key={mode}>{mode}</option>
        ))}
      </select>
      <button onClick={handleExpire}>Expire the plan</button>

      <h2>Last utterance</h2>
      <output>{lastSpokenText || 'None yet'}</output>
    </>
  )
}
