import {
  changeMatchFormat,
  findMatchError,
  scoreSingleMatch,
  type Format,
  type Match,
  type PublicRound,
} from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/errors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { FormatCard, FormatList } from './format-picker';
import { HandicapModeChoice } from './handicap-mode-choice';
import { HouseRules } from './house-rules';
import { LineupEditor } from './lineup-editor';
import { parseMatchDraft, type MatchDraft } from './match-draft';
import { StrokesPreview } from './strokes-preview';

interface MatchSheetProps {
  round: PublicRound;
  initialMatch: Match;
  /** Receives a valid match. `onClose` follows once it returns or resolves; a rejection is shown in the sheet. */
  onSave(match: Match): unknown;
  /** Shows "Remove match". It closes and fails as `onSave` does. */
  onRemove?(): unknown;
  onClose(): void;
}

export function MatchSheet({ round, initialMatch, onSave, onRemove, onClose }: MatchSheetProps): ReactNode {
  const [draft, setDraft] = useState<MatchDraft>({
    match: initialMatch,
    stakeText: String(initialMatch.stake),
    allowanceTexts: null,
  });
  const [isPickingFormat, setIsPickingFormat] = useState(false);
  const submission = useMutation({ mutationFn: async (submit: () => unknown) => submit(), onSuccess: () => onClose() });

  const parsedDraft = parseMatchDraft(draft);
  const { match } = parsedDraft;
  const playerIds = round.players.map((player) => player.id);
  const lineupError = findMatchError(match, playerIds);
  const inputError = lineupError ?? parsedDraft.firstError;
  const updateDraft = (changes: Partial<MatchDraft>): void => setDraft({ ...draft, ...changes });
  const selectFormat = (format: Format): void => {
    updateDraft({ match: changeMatchFormat(match, format, playerIds), allowanceTexts: null });
    setIsPickingFormat(false);
  };

  if (isPickingFormat) {
    return (
      <Sheet key="formats" title="Pick a game" isFlush onClose={() => setIsPickingFormat(false)}>
        <FormatList onSelect={selectFormat} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={onRemove ? 'Edit match' : 'New match'}
      hasUnsavedInput={parsedDraft.firstError !== undefined || JSON.stringify(match) !== JSON.stringify(initialMatch)}
      onClose={onClose}
      footer={
        <>
          <Banner message={inputError ?? (submission.error && describeError(submission.error))} />
          <Button
            label="Save match"
            isDisabled={inputError !== undefined}
            isBusy={submission.isPending}
            onPress={() => submission.mutate(() => onSave(match))}
          />
        </>
      }
    >
      <FormatCard format={match.format} onPress={() => setIsPickingFormat(true)} />
      <LineupEditor players={round.players} match={match} onChange={(changed) => updateDraft({ match: changed })} />
      <HouseRules parsedDraft={parsedDraft} onChange={updateDraft} />
      <HandicapModeChoice
        value={match.handicapMode}
        onChange={(handicapMode) => updateDraft({ match: { ...match, handicapMode } })}
      />
      {!lineupError && <StrokesPreview round={round} matchResult={scoreSingleMatch(round, match)} />}
      {onRemove && <Button label="Remove match" variant="plainDanger" onPress={() => submission.mutate(onRemove)} />}
    </Sheet>
  );
}
