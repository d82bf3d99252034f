/** Common insults and body words of Spanish, Portuguese, French, German and Italian, unaccented. */
export const foreignWords = {
  foreignInsult: `gordita vaca cerda ballena puta puto zorra perra idiota estupida estupido pendeja
    pendejo maricon mamacita gostosa baleia vadia burra salope pute connasse connard conne boudin
    vache baleine kuh fettsack schlampe hure fotze arschloch miststuck cicciona ciccione troia
    puttana stronza stronzo`,
  foreignBodyNoun: `tetas culo piernas barriga panza muslos cuerpazo nalgas bunda pernas peitos
    nichons ventre cuisses fesses seins arsch titten figur bauch oberschenkel hintern bruste tette
    cosce pancia`,
  foreignAddressee: `eres estas pareces ves te tu tus tes toi ton voce du dich dein deine bist
    siehst sei sembri tuo tua tue tienes hast hai`,
  /** About the body only in a clause that addresses the person. */
  foreignBodyTerm: `gorda gordo fea feo flaca flaco delgada vieja cuerpo cara brazos caderas feia
    magra grosse gros moche laide maigre mince corps jambes visage fett dick dunn hasslich dumm
    schlank beine korper gesicht grassa grasso brutta corpo gambe`,
};
