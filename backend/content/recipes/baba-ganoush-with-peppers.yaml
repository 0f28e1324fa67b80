title: Baba ganoush with peppers
mealType: snack
cuisine: Lebanese
prepMinutes: 45
servings: 4
ingredients:
  aubergine: 2
  red pepper: 2
  tahini: 45 g
  lemon: 1
  garlic clove: 1
  olive oil: 2 tsp
  pomegranate seeds: 30 g
  fresh parsley: 5 g
  salt: 0.25 tsp
steps:
  - Heat the grill to high. Prick the aubergines and grill for 25 minutes, turning now and then, until blackened and collapsed.
  - Split them open, scoop the flesh into a sieve and leave to drain for 10 minutes.
  - Crush the garlic and beat it into the aubergine with the tahini, lemon juice and salt, using a fork to keep some texture.
  - Top with the oil, pomegranate seeds and chopped parsley. Cut the peppers into wide strips for scooping.
illustration: { layout: dip, blended: [aubergine, tahini] }
