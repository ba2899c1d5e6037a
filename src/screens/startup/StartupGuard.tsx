import { type ReactNode, useEffect } from 'react'
import { useStore } from 'zustand'
import { ScreenFrame } from '@/components/ScreenFrame'
import { ScrollContent } from '@/components/ScrollContent'
import { SkeletonList } from '@/components/SkeletonList'
import type { AppRuntime } from '@/features/startup/AppRuntime'
import RecoveryScreen from './RecoveryScreen'

type StartupGuardProps = { runtime: AppRuntime; children: ReactNode }

/** Starts the app, and renders `children` once the stored data has loaded. */
export function StartupGuard({
  runtime,
  children,
}: StartupGuardProps): ReactNode {
  const { status } = useStore(runtime.store)

  useEffect(() => {
    void runtime.startApp()
  }, [runtime])

  if (status === 'ready') return children
  if (status === 'failed') {
    return <RecoveryScreen cause="storage" onRetry={() => runtime.startApp()} />
  }
  return (
    <ScreenFrame>
      <ScrollContent>
        <SkeletonList />
      </ScrollContent>
    </ScreenFrame>
  )
}
