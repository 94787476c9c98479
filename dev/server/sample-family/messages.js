export const LETTERS = [
  {
    title: 'For your wedding day',
    recipientNames: ['anna'],
    body:
      'My dear Anna,\n\nWhen you were six you married the dog in the garden, in my best ' +
      'tablecloth. I hope today is half as happy.\n\nThe pearls are in the blue box. They were ' +
      'my mother’s, and now they are yours.\n\nAll my love,\nMom',
  },
  {
    title: 'Thank you',
    recipientNames: ['david'],
    releaseOnDeath: true,
    body:
      'Dear David,\n\nYou called every Sunday for twenty years, even when there was nothing to ' +
      'tell. Those were my favorite calls.\n\nDon’t spend a minute feeling bad about the ' +
      'distance. I raised you to go and see the world, and you did.\n\nLove always,\nMom',
  },
  {
    title: 'The apple cake, at last',
    recipientNames: ['anna', 'david'],
    isReleased: true,
    body:
      'My dears,\n\nYou have both asked for years, so here it is: four tart apples, two cups of ' +
      'flour, a cup of sugar, three eggs and more butter than seems right. Fifty minutes at ' +
      '350.\n\nThe secret is cardamom. Your father never knew.\n\nMom',
  },
];

export const RECORDING = {
  title: 'Grandma’s lullaby',
  recipientNames: ['anna', 'david'],
};
