import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typeset } from '../../src/domain/maths/typeset.js';

const FORMULAS = String.raw`
A = 3 ⇒ A égale 3
2(x + 3) ⇒ 2 facteur de, x plus 3
2x + 3 ⇒ 2 x plus 3
-3^2 ⇒ moins 3 au carré
(-3)^2 ⇒ moins 3, le tout au carré
\left(\frac{2}{3}\right)^2 ⇒ 2 tiers, le tout au carré
2\left(x + \frac{1}{2}\right)^2 ⇒ 2 facteur de, x plus 1 demi, parenthèse fermée, au carré
\frac{1}{x + 1} ⇒ 1 sur la somme x plus 1
\frac{1}{x} + 1 ⇒ 1 sur x plus 1
\frac{x + 1}{2} ⇒ x plus 1, le tout sur 2
\frac{\frac{1}{2}}{3} ⇒ 1 demi, le tout divisé par 3
\frac{245}{100} ⇒ 245 centièmes
\sqrt{x + 1} ⇒ racine carrée de la somme x plus 1
\sqrt{x} + 1 ⇒ racine carrée de x, plus 1
\sqrt[3]{8} ⇒ racine cubique de 8
2^{n + 1} ⇒ 2 puissance la somme n plus 1
\e^{\frac{x}{2}} ⇒ e puissance la fraction x sur 2
\ln(x + 1) ⇒ l n de la somme x plus 1
P(X = k + 1) ⇒ P de X égale k plus 1
2^n + 1 ⇒ 2 puissance n, plus 1
u_{n+1} = u_n + 3 ⇒ u indice n plus 1, égale u n, plus 3
(u_n) ⇒ u n
12\,500,5 ⇒ 12500,5
12\text{ cm}^2 ⇒ 12 centimètres carrés
1\text{ h} ⇒ 1 heure
25\,\% ⇒ 25 pour cent
1° ⇒ 1 degré
\pi \approx 3,14 ⇒ pi égale environ 3,14
2 : 3 ⇒ 2 pour 3
(AB) \perp (CD) ⇒ la droite A B perpendiculaire à la droite C D
M \in [AB) ⇒ M appartient à la demi-droite A B
\widehat{ABC} = 45° ⇒ l’angle A B C égale 45 degrés
f : x \mapsto 2x ⇒ f qui à x associe 2 x
d_1 : y = 2x ⇒ d 1 d’équation i grec égale 2 x
(v \circ u)(x) ⇒ v rond u, de x
(2x + 4)\e^x ⇒ entre parenthèses 2 x plus 4, fois e puissance x
x^n \ln x ⇒ x puissance n fois l n de x
x_B - x_A ⇒ x B moins x A
\lVert \vec{u} \rVert^2 ⇒ norme du vecteur u, au carré
\vec{u} \cdot \vec{v} = 0 ⇒ vecteur u scalaire vecteur v égale 0
|x - 3| \le 2 ⇒ valeur absolue de la différence x moins 3, inférieur ou égal à 2
P_A(B) ⇒ P de B sachant A
P_{\overline{A}}(B) ⇒ P de B sachant A barre
P(A \cap \overline{B}) ⇒ P de A inter B barre
\overline{A \cup B} ⇒ A union B, le tout barre
P(X \ge 2) ⇒ P de X supérieur ou égal à 2
X \sim \mathcal{B}(10 ; 0,3) ⇒ X suit la loi binomiale de paramètres 10 et 0,3
\binom{n}{k} p^k (1 - p)^{n - k} ⇒ k parmi n fois p puissance k facteur de, 1 moins p, parenthèse fermée, puissance la différence n moins k
n! ⇒ n factorielle
\int_0^1 x^2 \dd x ⇒ intégrale de 0 à 1 de x au carré d x
\int_0^1 \e^x \dd x ⇒ intégrale de 0 à 1 de e puissance x d x
\int_0^1 (x + 1) \dd x ⇒ intégrale de 0 à 1 de, entre parenthèses x plus 1, d x
\left[\frac{x^3}{3}\right]_0^1 ⇒ entre crochets x au cube sur 3, entre 0 et 1
\sum_{k=1}^{n} k^2 ⇒ somme de k égale 1 à n de k au carré
\lim_{n \to +\infty} u_n = 0 ⇒ limite, quand n tend vers plus l’infini, de u n égale 0
\R \setminus \{1\} ⇒ R privé de l’ensemble 1
\R^* ⇒ R étoile
A(1 ; 2 ; 3) ⇒ A de coordonnées 1, 2 et 3
\text{PGCD}(12 ; 18) = 6 ⇒ PGCD de 12 et 18, égale 6
\cos^2 x + \sin^2 x = 1 ⇒ cosinus au carré de x plus sinus au carré de x égale 1
\cos\left(\frac{\pi}{3}\right) ⇒ cosinus de pi sur 3
\begin{cases} x + y = 12 \\ x - y = 2 \end{cases} ⇒ système, x plus i grec égale 12, et x moins i grec égale 2
\begin{aligned} A &= 2 + 3 \\ &= 5 \end{aligned} ⇒ A égale 2 plus 3, égale 5
\frac{\ln x}{x} ⇒ l n de x sur x
\frac{f(a + h) - f(a)}{h} ⇒ f de la somme a plus h, moins f de a, le tout sur h
(ABC) ⇒ A B C
(d) \parallel (d') ⇒ d parallèle à d prime
[A'B'] ⇒ le segment A prime B prime
1^{\text{re}} ⇒ 1re
7 \times \ldots = 21 ⇒ 7 fois points de suspension égale 21
\{\} ⇒ ensemble vide
\frac{3}{4} ⇒ 3 quarts
\frac{-8}{10} ⇒ moins 8 dixièmes
\frac{7}{20} ⇒ 7 sur 20
\frac{AB}{AC} ⇒ A B sur A C
3 - (-8) ⇒ 3 moins, moins 8
10 - (x - 4) ⇒ 10 moins, entre parenthèses x moins 4
(x + 3)^2 ⇒ x plus 3, le tout au carré
(x - 1)(x + 5) ⇒ entre parenthèses x moins 1, facteur de, x plus 5
4,7 \times 10^3 ⇒ 4,7 fois 10 puissance 3
10^{-3} ⇒ 10 puissance moins 3
\cos \widehat{ABC} ⇒ cosinus de l’angle A B C
]-\infty ; 3] ⇒ l’intervalle de moins l’infini à 3 inclus
[0 ; 1[ ⇒ l’intervalle de 0 inclus à 1 exclu
\vec{u}\coord{2}{-1} ⇒ vecteur u de coordonnées 2 et moins 1
f'(x) = 2x ⇒ f prime de x égale 2 x
`
  .trim()
  .split('\n')
  .map((line) => line.split(' ⇒ '));

const LOOKALIKES = [
  ['2(x + 3)', '2x + 3'],
  ['-3^2', '(-3)^2'],
  ['(2x)^2', '2x^2'],
  ['10 - (x - 4)', '10 - x - 4'],
  ['\\frac{1}{x + 1}', '\\frac{1}{x} + 1'],
  ['\\frac{x + 1}{2}', 'x + \\frac{1}{2}'],
  ['\\sqrt{9 + 16}', '\\sqrt{9} + 16'],
  ['2^{n + 1}', '2^n + 1'],
  ['\\e^{x - 1}', '\\e^x - 1'],
  ['\\e^{\\frac{x}{2}}', '\\frac{\\e^x}{2}'],
  ['\\sqrt{\\frac{x}{2}}', '\\frac{\\sqrt{x}}{2}'],
  ['f(x + 1)', 'f(x) + 1'],
  ['\\ln(x - 1)', '\\ln x - 1'],
  ['(x + 2)(x + 5)', 'x + 2(x + 5)'],
  ['2(x + 3)^2', '2(x + 3^2)'],
  ['u_{n+1}', 'u_n + 1'],
  ['[AB]', '(AB)'],
  ['[0 ; 1]', ']0 ; 1['],
];

for (const [latex, words] of FORMULAS) {
  test(`${latex} is said « ${words} »`, () => assert.equal(typeset(latex).spoken, words));
}

for (const pair of LOOKALIKES) {
  test(`${pair.join(' and ')} differ by more than a pause`, () => {
    assert.notEqual(...pair.map((latex) => typeset(latex).spoken.replaceAll(',', '')));
  });
}

test('a symbol without words is refused', () => {
  assert.throws(() => typeset('a \\oplus b'), /Cannot say/);
});
