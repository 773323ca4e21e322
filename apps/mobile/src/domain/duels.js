function getStatus(duel, userId, ownScore) {
  if (duel.state === 'expired') return 'expired';
  if (duel.state === 'done') {
    if (duel.winnerId === null) return 'tie';
    return duel.winnerId === userId ? 'won' : 'lost';
  }
  if (duel.state === 'open' && duel.opponentId === userId) return 'incoming';
  return ownScore === null ? 'yourTurn' : 'waiting';
}

/**
 * Describes `duel` as the player `userId` sees it. `status` is incoming, yourTurn, waiting, won,
 * lost, tie or expired.
 * @param {import('../services/api/schema').components['schemas']['Duel']} duel
 */
export function describeDuel(duel, userId) {
  const isChallenger = duel.challengerId === userId;
  const ownScore = isChallenger ? duel.challengerScore : duel.opponentScore;
  return {
    status: getStatus(duel, userId, ownScore),
    ownName: isChallenger ? duel.challengerName : duel.opponentName,
    ownScore,
    otherName: isChallenger ? duel.opponentName : duel.challengerName,
    otherScore: isChallenger ? duel.opponentScore : duel.challengerScore,
  };
}
