# English words that Festival's lexicon lacks or mispronounces. Phones are lowercase ARPAbet, with "ax" for the schwa.
# Each vowel ends in 1 (stressed) or 0.
words:
  a: ax0
  practise: p r ae1 k t ax0 s
  practised: p r ae1 k t ax0 s t
  rewind: r iy0 w ay1 n d
  sorest: s ao1 r ax0 s t
  tiredness: t ay1 er0 d n ax0 s
  wobbles: w aa1 b ax0 l z
  yoost: y uw1 s t

# Homographs that Festival's part-of-speech tagger resolves wrongly. The respelling is spoken, never shown.
phrases:
  used to: yoost to
