import { SHOP_RULES } from '../../../lib/shopRules.ts';
import { PAYMENT_WINDOW_HOURS } from '../orderRules.ts';
import type { DocumentTexts } from './documentTexts.ts';

export const turkishTexts: DocumentTexts = {
  headings: { seller: 'Satıcı', buyer: 'Alıcı ve teslimat adresi', goods: 'Ürünler ve bedel', payment: 'Ödeme' },
  labels: {
    address: 'Adres',
    phone: 'Telefon',
    email: 'E-posta',
    taxNumber: 'Vergi dairesi ve numarası',
    mersisNumber: 'MERSİS numarası',
    kepAddress: 'KEP adresi',
    subtotal: 'Ara toplam',
    discount: 'Kupon indirimi',
    shipping: 'Kargo',
    codFee: 'Kapıda ödeme hizmet bedeli',
    total: 'Tüm vergiler dahil toplam',
  },
  paymentTerms: {
    card: `Bedel, kredi veya banka kartıyla, iyzico üzerinden 3D Secure ile tek çekimde ödenir. ${PAYMENT_WINDOW_HOURS.card} saat içinde ödenmeyen sipariş iptal edilir.`,
    cod: 'Bedel, teslimat sırasında kargo görevlisine ödenir.',
    transfer: `Bedel, açıklamaya sipariş numarası yazılarak Satıcı'nın hesabına havale veya EFT ile ödenir. ${PAYMENT_WINDOW_HOURS.transfer} saat içinde ödenmeyen sipariş iptal edilir.`,
  },
  delivery: {
    heading: 'Teslimat',
    text: `Teslimat yalnızca Türkiye içine yapılır. Ürünler, siparişten itibaren en geç ${SHOP_RULES.maxDeliveryDays} gün içinde Alıcı'nın yukarıdaki adresine kargoyla teslim edilir. Teslime kadar oluşan kayıp ve hasardan Satıcı sorumludur. Teslimat imkânsızlaşırsa Satıcı bunu 3 gün içinde bildirir ve tahsil ettiği tüm bedeli 14 gün içinde iade eder.`,
  },
  describeWithdrawal: (sellerEmail, returnCarrierName) => ({
    heading: 'Cayma hakkı',
    text: [
      `Alıcı, teslimattan önce veya ürünü teslim aldığı günden itibaren ${SHOP_RULES.returnWindowDays} gün içinde, gerekçe göstermeden ve cezai şart ödemeden sözleşmeden cayabilir.`,
      `Cayma bildirimi, uygulamadaki sipariş sayfasından, ${sellerEmail} adresine e-postayla veya Satıcı'nın adresine yazıyla yapılır. Alıcı, ürünü bildirimden itibaren ${SHOP_RULES.returnShippingDays} gün içinde geri gönderir.`,
      returnCarrierName
        ? `İade taşıyıcısı: ${returnCarrierName}. Bu taşıyıcıyla yapılan iadeler ücretsizdir.`
        : "İade herhangi bir taşıyıcıyla gönderilebilir; masrafı Satıcı'ya aittir.",
      "Satıcı, teslimat masrafları dahil tahsil ettiği bedeli 14 gün içinde, ödeme aracına uygun biçimde, masrafsız ve tek seferde iade eder. Bu süre ürünün iade taşıyıcısına verildiği gün, başka bir taşıyıcı kullanılırsa Satıcı'ya ulaştığı gün, teslimattan önce cayılırsa bildirim günü başlar. Kısmi iadede, iade edilen ürünlerin bedeli kupon indirimindeki payları düşülerek ödenir.",
    ].join('\n'),
  }),
  exceptions: {
    heading: 'Cayma hakkının istisnaları',
    text: "Alıcı'nın isteğine göre kişiselleştirilen ürünlerde ve ambalajı açıldığında iadesi sağlık ve hijyen açısından uygun olmayan ürünlerde cayma hakkı kullanılamaz.",
  },
  disputes: {
    heading: 'Şikâyet ve uyuşmazlık',
    text: "Şikâyetler Satıcı'nın yukarıdaki iletişim bilgilerine iletilir. Alıcı, yasal parasal sınırlara göre, yerleşim yerindeki veya işlemin yapıldığı yerdeki tüketici hakem heyetine ya da tüketici mahkemesine başvurabilir. Tüketici mahkemesinde dava açmadan önce arabulucuya başvurulması şarttır.",
  },
  subject: {
    heading: 'Sözleşmenin konusu',
    text: 'Bu sözleşme, aşağıdaki ürünlerin Rampa uygulaması üzerinden satışında tarafların hak ve yükümlülüklerini, 6502 sayılı Tüketicinin Korunması Hakkında Kanun ve Mesafeli Sözleşmeler Yönetmeliği uyarınca düzenler.',
  },
  defects: {
    heading: 'Ayıplı ürün',
    text: 'Satıcı, ayıplı üründen teslimden itibaren 2 yıl sorumludur. Alıcı sözleşmeden dönme, bedel indirimi, ücretsiz onarım veya değişim haklarından birini seçebilir.',
  },
  formation: {
    heading: 'Yürürlük',
    text: 'Alıcı, ön bilgilendirme formunu okuduğunu ve siparişin ödeme yükümlülüğü doğurduğunu onaylayarak sipariş verdiğinde sözleşme kurulur. Her iki metin siparişle birlikte saklanır ve uygulamadaki sipariş sayfasından okunabilir.',
  },
};
