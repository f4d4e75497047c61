/** "Not my snore", and then leaving the Report. */
export async function disown(app, id, stretch) {
  await app.nights.correct(id, { kind: 'claim', stretch, isOwn: false });
  await app.voices.dropUnwantedClips(id);
}
