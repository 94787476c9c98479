export default {
  profile: { title: 'Profile', description: 'Name, birth date, medical facts, emergency contacts' },
  financial: { title: 'Financial', description: 'Banks, insurance, cards' },
  documents: { title: 'Documents', description: 'Will, trust, power of attorney' },
  assets: { title: 'Assets', description: 'Home, vehicles, valuables' },
  family: { title: 'Family', description: 'Spouse, children, pets' },
  digital: { title: 'Digital Life', description: 'Email, social media, devices' },
  if_something_happens: {
    title: 'If Something Happens',
    description: 'People to call, funeral wishes',
  },
};
