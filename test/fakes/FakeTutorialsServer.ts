import { AxiosError, type AxiosInstance } from 'axios'
import type { Tutorial } from '@/features/tutorials/tutorialCache'
import { createAxiosAdapter, type FakeResponse } from './createAxiosAdapter'

/** Answers the requests of `apiClient` in memory. */
export class FakeTutorialsServer {
  tutorials: Tutorial[] = [
    {
      id: 't1',
      title: 'Getting started',
      durationSec: 185,
      videoUrl: 'https://api.example/media/t1.mp4',
      order: 1,
    },
  ]
  failure: 'timeout' | 'serverError' | 'htmlPage' | null = null

  attachClient(apiClient: AxiosInstance): void {
    apiClient.defaults.adapter = createAxiosAdapter(({ url, timeout }) =>
      url === '/tutorials' ? this.listTutorials(timeout) : { status: 404 }
    )
  }

  private async listTutorials(timeoutMs?: number): Promise<FakeResponse> {
    switch (this.failure) {
      case 'timeout':
        await new Promise((resolve) => {
          if (timeoutMs) setTimeout(resolve, timeoutMs)
        })
        throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED)
      case 'serverError':
        return { status: 500, data: { code: 'internal_error' } }
      case 'htmlPage':
        return { status: 200, data: '<html>Sign in to the Wi-Fi</html>' }
      case null:
        return { status: 200, data: this.tutorials }
    }
  }
}
