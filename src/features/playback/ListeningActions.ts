import { t } from 'i18next'
import type { Notices } from '@/features/notices/createNotices'
import { shortenHeading } from '@/features/outlines/breadcrumb'
import {
  setLoopSection,
  setRowsExcluded,
} from '@/features/outlines/documentEdits'
import {
  getLoopSection,
  type OutlineDocument,
} from '@/features/outlines/OutlineDocument'
import type {
  DocumentEdit,
  OutlineLibrary,
} from '@/features/outlines/OutlineLibrary'
import type { Row } from '@/features/outlines/Row'
import {
  containsRow,
  findSameRow,
  getAncestors,
} from '@/features/outlines/rowTree'
import type { PlaybackController } from './PlaybackController'
import { findResumeRow, skipExcludedRows } from './playbackOrder'

function getExcludedAncestors({ rows }: OutlineDocument, row: Row): Row[] {
  return getAncestors(rows, row).filter(({ isExcluded }) => isExcluded)
}

/** The user's commands that combine playback, an edit and a notice. */
export class ListeningActions {
  constructor(
    private readonly controller: PlaybackController,
    private readonly library: OutlineLibrary,
    private readonly notices: Notices
  ) {}

  /** Plays from `rowIndex`, or from the saved position if it is omitted. */
  async playOutline(outlineId: string, rowIndex?: number): Promise<void> {
    try {
      await this.library.openDocument(outlineId)
      const document = await this.library.getDocument(outlineId)
      const row =
        rowIndex === undefined
          ? findResumeRow(document)
          : document.rows[rowIndex]
      if (row) this.playRow(document, row)
    } catch {
      this.notices.showNotice(t('outline.loadFailure.title'))
    } finally {
      this.library.closeDocument(outlineId)
    }
  }

  playRow(document: OutlineDocument, row: Row): void {
    if (this.library.isOutlineLocked(document.outline.id)) {
      return this.notices.showNotice(t('subscription.lockedNotice'))
    }
    const startRow = skipExcludedRows(document, row)
    if (startRow) {
      this.controller.playFromRow(document.outline.id, startRow)
      this.clearLoopBefore(document, startRow)
    }
    if (startRow !== row) this.offerInclusion(document, row)
  }

  jumpToRow(document: OutlineDocument, row: Row): void {
    this.controller.moveToRow(row)
    this.clearLoopBefore(document, row)
  }

  loopSection({ outline }: OutlineDocument, section: Row): void {
    this.applyEdit(outline.id, (current) => setLoopSection(current, section))
    this.controller.playFromRow(outline.id, section)
  }

  clearLoop({ outline }: OutlineDocument): void {
    this.applyEdit(outline.id, (current) => setLoopSection(current, null))
  }

  toggleExclusion(document: OutlineDocument, row: Row): void {
    if (getExcludedAncestors(document, row).length > 0) {
      this.offerInclusion(document, row)
    } else if (row.isExcluded) {
      this.includeRows(document, [row])
    } else {
      this.excludeRow(document, row)
    }
  }

  includeAllRows(document: OutlineDocument): void {
    const excludedRows = document.rows.filter(({ isExcluded }) => isExcluded)
    this.includeRows(document, excludedRows)
  }

  private includeRows(document: OutlineDocument, rows: Row[]): void {
    const { id, playableRowCount } = document.outline
    const included = setRowsExcluded(document, rows, false)
    const count = included.outline.playableRowCount - playableRowCount

    this.applyEdit(id, (current) => setRowsExcluded(current, rows, false))
    this.showUndoNotice(t('listening.included', { count }), () =>
      this.applyEdit(id, (current) => setRowsExcluded(current, rows, true))
    )
  }

  private excludeRow(document: OutlineDocument, row: Row): void {
    const { outline, playableIndex } = document
    const loop = getLoopSection(document)
    const endsLoop = loop !== null && containsRow(row, loop)
    const returnRow = this.findCurrentRowWithin(outline.id, row)
    const { rowCount } = playableIndex.getTotals(row.index, row.endIndex)

    const undoExclusion: DocumentEdit = (current) => {
      const included = setRowsExcluded(current, [row], false)
      return endsLoop ? setLoopSection(included, loop) : included
    }
    this.library
      .editDocument(outline.id, (current) =>
        setRowsExcluded(current, [row], true)
      )
      .catch(() => {
        // Playback has already moved past the rows that the rollback restores.
        this.returnToRow(returnRow)
        this.notices.showSaveFailure()
      })
    this.showUndoNotice(t('listening.excluded', { count: rowCount }), () =>
      this.applyEdit(outline.id, undoExclusion, returnRow)
    )
  }

  private findCurrentRowWithin(outlineId: string, section: Row): Row | null {
    const { status, position } = this.controller.store.getState()
    if (status === 'finished' || position?.outlineId !== outlineId) return null
    return containsRow(section, position.row) ? position.row : null
  }

  /** Names what keeps `row` from playing and offers to include it. */
  private offerInclusion(document: OutlineDocument, row: Row): void {
    const sections = getExcludedAncestors(document, row)
    const excludedRows = row.isExcluded ? [...sections, row] : sections
    const message =
      sections.length > 0
        ? t('listening.sectionIsExcluded', {
            section: shortenHeading(sections[0].text),
          })
        : t('listening.rowIsExcluded')
    this.notices.showNotice(message, {
      label: t('outline.include'),
      onPress: () => this.includeRows(document, excludedRows),
    })
  }

  private clearLoopBefore(document: OutlineDocument, row: Row): void {
    const loop = getLoopSection(document)
    if (!loop || row.index < loop.endIndex) return

    const restoreLoop: DocumentEdit = (current) => setLoopSection(current, loop)
    this.clearLoop(document)
    this.showUndoNotice(t('listening.loopCleared'), () =>
      this.applyEdit(document.outline.id, restoreLoop, loop)
    )
  }

  private showUndoNotice(message: string, onPress: () => void): void {
    this.notices.showNotice(message, { label: t('common.undo'), onPress })
  }

  /** Saves `edit` and then, if `returnRow` is given, moves playback to it. */
  private applyEdit(
    outlineId: string,
    edit: DocumentEdit,
    returnRow: Row | null = null
  ): void {
    this.library
      .editDocument(outlineId, edit)
      .then(() => this.returnToRow(returnRow), this.notices.showSaveFailure)
  }

  private returnToRow(previousRow: Row | null): void {
    const document = this.controller.findCursor()?.document
    if (!document || !previousRow) return
    const row = findSameRow(document.rows, previousRow)
    if (row && document.playableIndex.isPlayable(row.index)) {
      this.controller.moveToRow(row)
    }
  }
}
